# frozen_string_literal: true

Hanami.app.register_provider(:log) do
  start do
    $stdout.sync = true
    register "log", Updraft::Log.new($stdout)
  end
end
