# frozen_string_literal: true

require "hanami"

module Updraft
  class App < Hanami::App
    config.root = File.expand_path("..", __dir__)
    config.inflections { |inflections| inflections.acronym "SMTP" }
    # These folders group files without adding a namespace.
    autoloader.collapse(File.expand_path("../lib/updraft/{auth,http,monitoring,sync}", __dir__))
    # Components keep no state between requests, so each is built once.
    prepare_container { |container| container.config.component_dirs.memoize = true }

    # Hanami's log prints parameters, which hold keys; Middleware::RequestLog takes its place.
    config.logger.level = :fatal
    config.logger.stream = $stderr

    # Middleware::JSONErrors and Middleware::SecurityHeaders cover every response, routed or not.
    config.render_errors = false
    config.render_detailed_errors = false
    config.actions.method_override = false
    config.actions.content_security_policy = false
    config.actions.default_headers = {}
    config.actions.cookies = nil
  end
end
