# frozen_string_literal: true

module Updraft
  module Database
    # Writes many synced rows at once, by each database's fastest route that keeps doubles exact.
    module Upsert
      KEY = %i[user_id id].freeze
      # Each PostgreSQL connection keeps a buffer as large as the largest statement that it has sent.
      STATEMENT_BYTES = 1024 * 1024

      class << self
        def call(db, table, records)
          names = table.columns.map { |column| db.quote_identifier(column) }
          updates = (table.columns - KEY).map { |column| db.quote_identifier(column) }.map { |name| "#{name} = excluded.#{name}" }
          insert = "INSERT INTO #{table.sql_name} (#{names.join(", ")})"
          on_conflict = "ON CONFLICT (#{KEY.join(", ")}) DO UPDATE SET #{updates.join(", ")}"

          if Database.postgres?(db)
            source = "SELECT #{names.join(", ")} FROM json_populate_recordset(NULL::#{table.sql_name}, $1)"
            slices_of(records).each { |slice| db.execute("#{insert} #{source} #{on_conflict}", arguments: [JSON.generate(slice)]) }
          else
            run_prepared(db, "#{insert} VALUES (#{names.map { "?" }.join(", ")}) #{on_conflict}", table.columns, records)
          end
        end

        private

        def slices_of(records)
          bytes = 0
          records.group_by { |record| (bytes += record[:bytes]) / STATEMENT_BYTES }.values
        end

        def run_prepared(db, sql, columns, records)
          db.synchronize do |connection|
            connection.prepare(sql) do |statement|
              records.each do |record|
                statement.reset!
                statement.clear_bindings!
                bind(statement, record.values_at(*columns))
                statement.step
              end
            end
          end
        end

        # This runs for every value of every row, where a block or the gem's own bind_params would double its cost.
        def bind(statement, values)
          index = 0
          while index < values.size
            case (value = values[index])
            when nil then nil
            when true then statement.bind_param(index + 1, 1)
            when false then statement.bind_param(index + 1, 0)
            else statement.bind_param(index + 1, value)
            end
            index += 1
          end
        end
      end
    end
  end
end
