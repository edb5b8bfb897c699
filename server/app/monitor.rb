# frozen_string_literal: true

module Updraft
  # Reports the server's own failures to the log and, when a key is set, to New Relic.
  # An exception's message can quote a query or a request, so only its class and backtrace leave the process.
  class Monitor
    include Deps["log", "settings"]

    def report(error, request_id: nil, **details)
      details = {cause: error.cause&.class&.name}.merge(details).compact
      log.error("failure", id: request_id, class: error.class.name, **details, backtrace: error.backtrace&.first(12))
      NewRelicAgent.notice(error, request_id:, **details) if @started
    end

    def start
      key = settings.new_relic_license_key.to_s
      @started = !key.empty? && NewRelicAgent.start(key, log)
    end
  end
end
