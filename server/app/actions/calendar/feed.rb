# frozen_string_literal: true

module Updraft
  module Actions
    module Calendar
      # A plain Rack endpoint, since a Hanami action holds its whole answer in memory, and drops the ETag from a 304.
      class Feed
        include Deps["calendar_addresses", "repos.workspace_repo", "operations.calendar.write_feed"]

        HEADERS = {"Cache-Control" => "private, no-cache", "Vary" => "Accept-Encoding", "X-Robots-Tag" => "noindex"}.freeze
        SMALL_EVENTS = 1_000
        LARGE_FEED = Mutex.new

        def call(env)
          key = env.fetch(Middleware::RawInput::QUERY)["key"].to_s
          feed = CalendarFeed.new(workspace_repo.read(account_for(key, env)))
          headers = HEADERS.merge("ETag" => %(W/"#{feed.version}"))
          return without_body(304, headers) if unchanged?(feed, env["HTTP_IF_NONE_MATCH"].to_s)

          gzip = Middleware::Compression.accepted_encodings(env).include?("gzip")
          headers["Content-Type"] = "text/calendar; charset=utf-8"
          headers["Content-Encoding"] = "gzip" if gzip
          return without_body(200, headers) if env["REQUEST_METHOD"] == "HEAD"

          file = one_at_a_time_if_large(feed, env) { write_feed.call(feed, key:, gzip:) }
          [200, headers.merge("Content-Length" => file.size.to_s), file]
        end

        private

        def account_for(key, env)
          account = calendar_addresses.account_for(key) or raise Refusal.new(:not_found, "This calendar address is wrong, or has been replaced or turned off.")
          env[Middleware::RequestLog::USER] = account.public_id
          account.pro_sync ? account : raise(Refusal.new(:sync_not_included, "This calendar needs a Pro+Sync subscription."))
        end

        # The header may list several tags, and a proxy may have added to ours.
        def unchanged?(feed, tags) = tags == "*" || tags.include?(feed.version)

        # Given an array, Puma would announce a length of 0.
        def without_body(status, headers) = [status, headers, [].each]

        # Otherwise a few large feeds could take every thread and database connection from sync.
        def one_at_a_time_if_large(feed, env, &work)
          return yield if feed.size <= SMALL_EVENTS

          env["puma.mark_as_io_bound"].call
          LARGE_FEED.synchronize(&work)
        end
      end
    end
  end
end
