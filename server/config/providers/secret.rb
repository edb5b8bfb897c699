# frozen_string_literal: true

Hanami.app.register_provider(:secret) do
  start do
    settings = target["settings"]
    register "secret", Updraft::Secret.new(settings.secret || Updraft::Secret.kept_in(settings.data_dir))
  end
end
