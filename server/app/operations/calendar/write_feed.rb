# frozen_string_literal: true

require "tempfile"

module Updraft
  module Operations
    module Calendar
      # Writes a feed to a file with no name. So its size costs no memory, a slow reader holds no database connection,
      # and a failure is an error rather than a calendar with events missing.
      class WriteFeed
        include Deps["settings", "throttle"]

        # Returns the file, open at its start. Closing it frees its space.
        def call(feed, key:, gzip:)
          throttle.feed_download(key, feed.size)
          file = nameless_file
          begin
            gzip ? write_gzipped(feed, file) : feed.write_to(file)
            file.tap(&:rewind)
          rescue
            file.close
            raise
          end
        end

        private

        def nameless_file
          FileUtils.mkdir_p(settings.data_dir)
          Tempfile.create("calendar-", settings.data_dir).binmode.tap { |file| File.unlink(file.path) }
        end

        def write_gzipped(feed, file)
          writer = Zlib::GzipWriter.new(file, Middleware::Compression::LEVEL, Zlib::DEFAULT_STRATEGY)
          begin
            feed.write_to(writer)
          ensure
            writer.finish
          end
        end
      end
    end
  end
end
