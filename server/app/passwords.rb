# frozen_string_literal: true

require "bcrypt"

module Updraft
  # Hashes and checks passwords. bcrypt reads only 72 bytes, so it is given a digest of the password.
  class Passwords
    include Deps["settings"]

    BCRYPT_MAX_BYTES = 72
    # Hashes from the first release lack this prefix, and are of the password itself.
    DIGESTED = "hmac-sha256"

    def hash_of(password) = DIGESTED + BCrypt::Password.create(digest(password), cost: settings.password_cost)

    # Takes as long with no hash as with one, so that the time does not reveal who has an account.
    def match?(hash, password)
      return BCrypt::Password.new(hash.delete_prefix(DIGESTED)) == digest(password) if hash&.start_with?(DIGESTED)
      return BCrypt::Password.new(hash) == password && password.bytesize <= BCRYPT_MAX_BYTES if hash

      hash_of(password)
      false
    end

    def outdated?(hash) = !hash.start_with?(DIGESTED) || BCrypt::Password.new(hash.delete_prefix(DIGESTED)).cost != settings.password_cost

    private

    # Keyed, so that plain SHA-256 hashes leaked elsewhere cannot be tried against ours. The key is no secret.
    def digest(password) = OpenSSL::HMAC.hexdigest("SHA256", "updraft password", password)
  end
end
