# frozen_string_literal: true

require_relative "boot"

# Ruby 3.3 and later.
RubyVM::YJIT.enable if defined?(RubyVM::YJIT.enable)

settings = Hanami.app["settings"]

rackup File.expand_path("../config.ru", __dir__)
environment Hanami.env.to_s
bind "tcp://#{ENV.fetch("HOST", "127.0.0.1")}:#{settings.port}"
threads settings.threads, settings.threads
# Threads that only wait for a slow client or a mail server come on top of those.
max_io_threads 1000
workers 0

# Puma spools a body to disk before the app can apply the API's own, lower limits.
http_content_length_limit 64 * 1024 * 1024

# On SIGTERM, requests that have arrived are answered before the process ends with status 0.
drain_on_shutdown
force_shutdown_after 20
raise_exception_on_sigterm false

# Puma rejects malformed HTTP before the app sees it.
lowlevel_error_handler do |_error, _env, status|
  next Updraft::Refusal.new(:bad_request, "The request is not valid HTTP.").to_response if status < 500 || status == 501

  Updraft::Refusal.new(:unavailable, "The server could not read the request. Please try again soon.", retryAfter: 5).to_response
end

log_formatter { |line| Updraft::Log.line("info", "puma", message: line.strip) }

after_booted do
  unless Hanami.env?(:production)
    warn "Updraft's sync server is at #{settings.server_address}"
    warn "Mail is not sent. Each message is a file in #{settings.mail_folder}" unless settings.smtp_url
  end
end
