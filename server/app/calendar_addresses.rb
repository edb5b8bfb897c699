# frozen_string_literal: true

module Updraft
  # The private addresses that calendars subscribe to. A key is a calendar's id and its signature, so every device can be
  # shown the address again, and yet neither the database nor a backup holds it.
  class CalendarAddresses
    include Deps["secret", "settings", "repos.calendar_repo"]

    KEY = /\A(\h{16})\h{32}\z/

    # The key is in the query, which our log and the proxy's leave out.
    def url_of(account) = calendar_repo.id_of(account.id)&.then { |id| "#{settings.server_address}/calendar.ics?key=#{key_for(id)}" }

    def account_for(key)
      id = key.scrub[KEY, 1]
      calendar_repo.account_of(id) if id && Rack::Utils.secure_compare(key_for(id), key)
    end

    private

    def key_for(id) = "#{id}#{secret.key_for("calendar #{id}")[0, 32]}"
  end
end
