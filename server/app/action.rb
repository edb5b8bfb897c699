# auto_register: false
# frozen_string_literal: true

require "hanami/action"

module Updraft
  # An action reads the request, calls one operation, and returns its answer. A Refusal ends it early.
  class Action < Hanami::Action
    MAX_BODY_BYTES = 16 * 1024

    def handle(request, response)
      body = answer(request)
      response.headers["Content-Type"] = "application/json; charset=utf-8"
      response.body = body.is_a?(String) ? body : JSON.generate(body)
    end

    private

    def answer(_request) = raise(NotImplementedError)

    def json(request, limit: MAX_BODY_BYTES) = JSONBody.new(request.env, limit:).read

    def query(request) = request.env.fetch(Middleware::RawInput::QUERY)

    # Lets Puma start another thread while this one waits.
    def mark_as_io_bound(request) = request.env["puma.mark_as_io_bound"].call

    def credentials(request) = Credentials.new(json(request))
  end
end
