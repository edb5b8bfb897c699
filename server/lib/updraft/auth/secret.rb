# frozen_string_literal: true

require "fileutils"

module Updraft
  # The server's one secret, from which each use derives a key of its own.
  class Secret
    # Makes the secret on first use. Processes that start together get the same one.
    def self.read_or_create(folder)
      FileUtils.mkdir_p(folder)
      File.open(File.join(folder, "secret"), File::RDWR | File::CREAT, 0o600) do |file|
        file.flock(File::LOCK_EX)
        file.write(SecureRandom.hex(32)) if file.size.zero?
        file.rewind
        file.read.strip
      end
    end

    def initialize(value)
      @value = value
    end

    def key_for(purpose) = OpenSSL::HMAC.hexdigest("SHA256", @value, purpose)

    def inspect = "#<Updraft::Secret>"
  end
end
