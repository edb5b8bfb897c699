# frozen_string_literal: true

module Updraft
  # One account's synced data. Every query on it is made here, so none can forget whose data it reads.
  class Workspace
    # PostgreSQL's driver holds a whole result at once.
    ROWS_PER_READ = 500

    attr_reader :account

    def initialize(db, account)
      @db = db
      @account = account
    end

    def check_head(head)
      return if head.nil? || head == account.head || !owned(:past_heads).where(head:).empty?

      raise Refusal.new(:unknown_head, "The server's data is older than this device's last sync. Pull everything and merge.")
    end

    def usage
      tasks = owned(:tasks).where(deleted_at: nil)
      {tasks: tasks.count, openTasks: tasks.where(status: "open").count, rows: Rows::TABLES.values.sum { |table| owned(table.sql_name).count }}
    end

    # How many open tasks have a due date, and their newest rev. Only an index is read.
    def due_task_totals = due_tasks.get([Sequel.function(:count, :rev).as(:count), Sequel.function(:max, :rev).as(:newest)])

    # One query, so that a task edited meanwhile is neither missed nor given twice.
    def each_due_task(&each_record)
      tasks = due_tasks.select(:id, :text, :due_at, :updated_at).order(:rev)
      (Database.postgres?(@db) ? tasks.use_cursor(rows_per_fetch: ROWS_PER_READ) : tasks).each(&each_record)
    end

    # The stored records that the changes name, by table and id. Their size is limited, since a short change may name a long row.
    def records(changes)
      bytes = 0
      changes.group_by(&:table).to_h do |table, own|
        found = {} #: Hash[String, record]
        own.map(&:id).uniq.each_slice(ROWS_PER_READ) do |ids|
          with_ids(table, ids).each do |record|
            found[record[:id]] = record
            raise rows_too_large if (bytes += record[:bytes] - Rows::Table::ROW_BYTES) > Rows::Batch::MAX_BYTES
          end
        end
        [table, found]
      end
    end

    # The last rev of the page after `since`: at most `limit` rows, and fewer if they would pass `max_bytes`.
    # Rows written since the account was read are left to the next pull, so that `head` covers the page.
    def page_end(since, limit:, max_bytes:)
      parts = Rows::TABLES.values.map { |table| between(table, since, account.rev).select(:rev, :bytes) }
      # SQLite merges the tables' indexes by itself. PostgreSQL needs each part's order and limit spelled out.
      parts.map! { |part| Database.postgres?(@db) ? part.limit(limit).from_self : part.unordered }
      page = parts.reduce { |all, part| all.union(part, all: true, from_self: false) }.order(:rev).limit(limit)
      last, bytes = page.from_self.get([Sequel.function(:max, :rev).as(:last), Sequel.function(:sum, :bytes).as(:bytes)])
      return account.rev unless last

      (bytes <= max_bytes || limit == 1) ? last : page_end(since, limit: limit / 2, max_bytes:)
    end

    def rows_between(since, last)
      parts = Rows::TABLES.values.map { |table| rows_of(table, between(table, since, last)) }.reject(&:empty?)
      parts.one? ? parts.fetch(0) : parts.flatten(1).sort_by { |row| row[:rev] }
    end

    # Returns the new head.
    def store(commit, heads_kept:)
      commit.written.each { |table, records| Database::Upsert.call(@db, table, records.values) }
      retire_head(heads_kept)
      Head.generate.tap { |head| update_account(head:, rev: commit.rev, stored_bytes: account.stored_bytes + commit.added_bytes) }
    end

    def stored_answers = StoredAnswers.new(@db, account.id)

    # Strips rows whose delete was stored before the cutoff down to id, rev and deletedAt. Returns how many.
    def purge(cutoff_ms)
      freed = 0
      count = Rows::TABLES.values.sum do |table|
        due = owned(table.sql_name).where(Sequel[:delete_stored_ms] <= cutoff_ms)
        freed += due.sum(Sequel[:bytes] - Rows::Table::ROW_BYTES).to_i
        blanks = (table.columns - %i[user_id id rev deleted_at]).to_h { |column| [column, nil] }
        due.update(blanks.merge(purged: true, bytes: Rows::Table::ROW_BYTES))
      end
      update_account(stored_bytes: account.stored_bytes - freed)
      count
    end

    # Sessions, keys, heads and batches go with the account's row.
    def erase
      Rows::TABLES.each_value { |table| owned(table.sql_name).delete }
      @db[:accounts].where(id: account.id).delete
    end

    private

    def rows_too_large
      limit = Rows::Batch::MAX_BYTES
      Refusal.new(:too_large, "The rows that this batch changes hold over #{limit} bytes. Send fewer at a time.", maxBytes: limit)
    end

    def retire_head(kept)
      heads = owned(:past_heads)
      number = heads.max(:number).to_i + 1
      heads.insert(user_id: account.id, head: account.head, number:, replaced_ms: Instant.now_ms)
      heads.where(Sequel[:number] <= number - kept).delete if number >= kept
    end

    def owned(sql_name) = @db[sql_name].where(user_id: account.id)

    # The condition is that of tasks_due_index.
    def due_tasks = owned(:tasks).where(status: "open", deleted_at: nil).exclude(due_at: nil)

    def between(table, since, last) = owned(table.sql_name).where(Sequel[:rev] > 0).where(rev: (since + 1)..last).order(:rev)

    def with_ids(table, ids)
      return owned(table.sql_name).where(id: ids) unless Database.postgres?(@db)

      # Given a long IN list, PostgreSQL reads all of an account that has outgrown its statistics. This is one probe an id.
      wanted = Sequel.function(:json_array_elements_text, JSON.generate(ids)).as(:wanted)
      found = owned(table.sql_name).where(id: Sequel[:wanted][:value]).limit(1).lateral.as(:found)
      @db.from(wanted, found).select_all(:found).from_self
    end

    def rows_of(table, dataset) = dataset.select(*table.selection).map { |selected| table.row_from(selected) }

    def update_account(values) = @db[:accounts].where(id: account.id).update(values)
  end
end
