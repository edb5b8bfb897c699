# frozen_string_literal: true

Hanami.app.register_provider(:secret) do
  start do
    settings = target["settings"]
    register "secret", Updraft::Secret.new(settings.secret || Updraft::Secret.read_or_create(settings.data_dir))
  end
end
