# frozen_string_literal: true

require_relative "config/boot"

Hanami.boot
app = Hanami.app
monitor = app["monitor"]
monitor.start
app["housekeeper"].start

use Updraft::Middleware::SlowReaders
use Updraft::Middleware::RequestLog, app["log"]
use Updraft::Middleware::SecurityHeaders, app["settings"]
use Rack::Cors do
  allow do
    origins { |origin, _env| app["settings"].app_origin?(origin) }
    resource "*", methods: %i[get post put], headers: :any, expose: %w[Retry-After X-Request-Id], max_age: 86_400
  end
end
use Updraft::Middleware::JSONErrors, monitor
use Updraft::Middleware::WebApp, app["settings"].web_dir
use Updraft::Middleware::Compression
use Updraft::Middleware::RawInput
run app
