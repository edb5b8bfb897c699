# frozen_string_literal: true

require "puma/log_writer"

module Updraft
  # Logs Puma's errors as JSON. Its own lines quote the caller's address and the query, which may hold a mailed key.
  class PumaLog < Puma::LogWriter
    def connection_error(error, _request, text = "Connection error") = report(error, text)

    def parse_error(error, _request) = report(error, "Malformed request")

    def unknown_error(error, _request = nil, text = "Unknown error") = report(error, text)

    private

    def report(error, message) = Hanami.app["log"].error("puma", message:, class: error.class.name)
  end
end
