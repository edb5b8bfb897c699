# frozen_string_literal: true

Hanami.app.register_provider(:db) do
  start do
    settings = target["settings"]
    # One connection for each request thread, and one for background jobs.
    db = Updraft::Database.connect(settings.database_location, connections: settings.threads + 1)
    Updraft::Database::Schema.migrate(db)
    register "db", db
  rescue Updraft::Database::Unusable => error
    abort "Updraft cannot start. #{error.message}"
  end

  stop { target["db"].disconnect }
end
