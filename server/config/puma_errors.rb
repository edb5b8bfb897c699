# frozen_string_literal: true

require "puma/error_logger"
require "puma/server"

# Puma refuses malformed HTTP before the app sees it, and has no setting for these two things.

# Its own line would not be JSON, and would quote the query, which may hold a mailed key.
Puma::ErrorLogger.prepend(Module.new do
  def info(options = {}) = Hanami.app["log"].error("puma", message: options[:text], class: options[:error]&.class&.name)
end)

# Its own answers would not be JSON.
Puma::Server.prepend(Module.new do
  private def response_to_error(client, requests, _error, status)
    refusal = case status
    when 413 then Updraft::Refusal.new(:too_large, "The request's body is too large.")
    when 500 then Updraft::Refusal.new(:unavailable, "The server could not read the request. Please try again soon.", retryAfter: 5)
    else Updraft::Refusal.new(:bad_request, "The request is not valid HTTP.")
    end
    prepare_response(*refusal.to_response, requests, client)
  end
end)
