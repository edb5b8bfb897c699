# frozen_string_literal: true

require "logger"

module Updraft
  # New Relic's agent, cut down to error reports. It sends them from its own thread, and drops what it cannot send.
  module NewRelicAgent
    OPTIONS = {
      app_name: "Updraft server",
      # On seeing Puma, the agent would wait for a fork that never comes.
      dispatcher: :updraft,
      sync_startup: false,
      monitor_mode: true,
      log_level: "error",
      "strip_exception_messages.enabled": true,
      "application_logging.enabled": false,
      "transaction_tracer.enabled": false,
      "slow_sql.enabled": false,
      "distributed_tracing.enabled": false,
      "span_events.enabled": false,
      "browser_monitoring.auto_instrument": false,
      "thread_profiler.enabled": false,
      disable_samplers: true,
      send_environment_info: false,
      disable_middleware_instrumentation: true,
      disable_sequel_instrumentation: true,
      **%w[rack rack_urlmap puma_rack puma_rack_urlmap roda net_http logger thread fiber concurrent_ruby].to_h { |library| [:"instrumentation.#{library}", "disabled"] },
      # Each of these would call a cloud's metadata address.
      "utilization.gcp_cloud_run.use_instance_as_host": false,
      **%w[aws azure gcp pcf docker kubernetes].to_h { |host| [:"utilization.detect_#{host}", false] }
    }.freeze

    # Takes the agent's error log. Its lines may quote the key or an exception, so only their kind is passed on.
    class ErrorLog
      def initialize(log)
        @log = log
      end

      def write(line)
        message = line.match?(/license key/i) ? "New Relic does not accept NEW_RELIC_LICENSE_KEY." : "New Relic's agent could not connect or report."
        @log.error("monitoring", message:)
      end

      def close = nil
    end

    def self.start(license_key, log)
      # Not "newrelic_rpm", which would start the agent with its defaults before these options apply.
      require "new_relic/control"
      NewRelic::Agent.manual_start(OPTIONS.merge(license_key:, log: Logger.new(ErrorLog.new(log))))
      true
    end

    def self.notice(error, **attributes) = NewRelic::Agent.notice_error(error, custom_params: attributes.compact)
  end
end
