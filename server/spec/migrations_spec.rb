# frozen_string_literal: true

require "sqlite3"
require_relative "../lib/updraft/database"
require_relative "../lib/updraft/database/schema"

# The app is not loaded here, so a migration that leans on its constants, which change, fails.
RSpec.describe "Migrations" do
  schema = Updraft::Database::Schema

  let(:db) { Updraft::Database.connect(FirstRelease.copy("updraft.sqlite3")) }

  after { db.disconnect }

  define_method(:with_one_more) do |statement|
    Server.scratch_folder.tap do |folder|
      FileUtils.ln_s(Dir["#{schema::MIGRATIONS}/*.rb"], folder)
      File.write(File.join(folder, "#{Dir.children(folder).size + 1}_next.rb"), "Sequel.migration { up { #{statement} } }")
    end
  end

  it "still make the schema that the first release made" do
    fresh = Sequel.sqlite(keep_reference: false).tap { _1.current_timestamp_utc = true }
    Sequel::Migrator.run(fresh, schema::MIGRATIONS, target: 1)

    expect(fresh[:sqlite_master].select_map(:sql)).to eq(db[:sqlite_master].select_map(:sql))
  end

  # Sequel leaves them out when it copies a table to alter it.
  it "keep the partial indexes" do
    partial_indexes = db[:sqlite_master].where(type: "index").grep(:sql, "%WHERE%")
    before = partial_indexes.select_map(:sql)
    schema.migrate(db)

    expect(partial_indexes.select_map(:sql)).to include(*before)
  end

  it "keep sessions, and their foreign key, when SQLite has to copy the accounts table" do
    expect { schema.migrate(db, with_one_more("alter_table(:accounts) { set_column_allow_null :head }")) }.not_to change { db[:sessions].select_map(:id) }

    expect { db[:accounts].delete }.to change { db[:sessions].count }.from(2).to(0)
  end

  it "change nothing if one would break a foreign key" do
    expect { schema.migrate(db, with_one_more("self[:accounts].delete")) }.to raise_error(/would break a foreign key/)

    expect([schema.version(db), db[:accounts].count]).to eq([1, 3])
  end

  it "refuse a database from a newer version, at start and as a backup" do
    schema.migrate(db, with_one_more("add_column :accounts, :later, :text"))
    path = db.opts[:database]

    expect(Server.new(postgres: nil, DATA_DIR: File.dirname(path)).operator("accounts").first).to start_with("Updraft cannot start. The database comes from a newer version")
    expect(Server.new.operator("restore", path)).to match([include("newer version"), have_attributes(success?: false)])
  end
end
