# frozen_string_literal: true

module Updraft
  # One account's synced data. Every query on it is made here, so none can forget whose data it reads.
  class Workspace
    BATCHES_KEPT_PER_SESSION = 20

    attr_reader :account

    def initialize(db, account)
      @db = db
      @account = account
    end

    def check_head(head)
      return if head.nil? || head == account.head || !owned(:past_heads).where(head:).empty?

      raise Refusal.new(:unknown_head, "The server's data is older than this device's last sync. Pull everything and merge.")
    end

    def find(table, ids) = owned(table.sql_name).where(id: ids).as_hash(:id)

    # The last rev of the page after `since`: at most `limit` rows, and about `max_bytes`.
    # Rows written since the account was read are left to the next pull, so that `head` covers the page.
    def page_end(since, limit:, max_bytes:)
      firsts = Rows::TABLES.values.map { |table| between(table, since, account.rev).select(:rev, :bytes).order(:rev).limit(limit).from_self }
      page = firsts.reduce { |all, one| all.union(one, all: true, from_self: false) }.from_self.order(:rev).limit(limit).from_self
      bytes_before = Sequel.function(:sum, :bytes).over(order: :rev) - :bytes
      page.select(:rev, bytes_before.as(:bytes_before)).from_self.where(Sequel[:bytes_before] < max_bytes).max(:rev)&.to_i || account.rev
    end

    def rows_between(since, last)
      rows = Rows::TABLES.values.flat_map { |table| between(table, since, last).map { |record| table.row(record) } }
      rows.sort_by! { |row| row["rev"] }
    end

    # Returns the new head.
    def store(commit)
      commit.written.each { |table, records| Database::Upsert.call(@db, table, records.values) }
      @db[:past_heads].insert(user_id: account.id, head: account.head)
      Head.generate.tap { |head| update_account(head:, rev: commit.rev, stored_bytes: account.stored_bytes + commit.added_bytes) }
    end

    def recorded_answer(digest)
      packed = owned(:batches).where(digest:).get(:answer)
      packed && Zlib.inflate(packed).force_encoding(Encoding::UTF_8)
    end

    def record_answer(digest, answer, session_id:, lifetime_ms:)
      now = Instant.now_ms
      own = owned(:batches).where(session_id:)
      own.exclude(digest: own.select(:digest).reverse(:stored_ms).limit(BATCHES_KEPT_PER_SESSION - 1)).delete
      packed = Sequel.blob(Zlib.deflate(answer, Zlib::BEST_SPEED))
      @db[:batches].insert(user_id: account.id, digest:, session_id:, stored_ms: now, expires_ms: now + lifetime_ms, answer: packed)
    end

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

    def owned(sql_name) = @db[sql_name].where(user_id: account.id)

    def between(table, since, last) = owned(table.sql_name).where(rev: (since + 1)..last)

    def update_account(values) = @db[:accounts].where(id: account.id).update(values)
  end
end
