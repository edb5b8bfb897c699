# frozen_string_literal: true

module Updraft
  # The answers to one account's recent batches, so that a repeated batch is answered again rather than applied again.
  class StoredAnswers
    KEPT_PER_SESSION = 20
    KEPT_PER_ACCOUNT = 200

    def initialize(db, account_id)
      @account_id = account_id
      @batches = db[:batches].where(user_id: account_id)
    end

    def find(digest)
      compressed = @batches.where(digest:).get(:answer)
      compressed && Zlib.inflate(compressed).force_encoding(Encoding::UTF_8)
    end

    # Earlier answers are dropped until they fit `max_bytes`.
    def add(digest, answer, session_id:, lifetime_ms:, max_bytes:)
      @batches.exclude(digest: digests_to_keep(max_bytes)).delete
      now = Instant.now_ms
      compressed = Sequel.blob(Zlib.deflate(answer, Zlib::BEST_SPEED))
      @batches.insert(user_id: @account_id, digest:, session_id:, stored_ms: now, expires_ms: now + lifetime_ms, answer: compressed)
    end

    private

    # The app only ever repeats its last batch, so each session's newest answer goes before any session's second.
    def digests_to_keep(max_bytes)
      position = Sequel.function(:row_number).over(partition: :session_id, order: Sequel[:stored_ms].desc)
      ranked = @batches.select(:digest, :stored_ms, Sequel.function(:length, :answer).as(:bytes), position.as(:position)).from_self
      free = max_bytes
      ranked.where(Sequel[:position] <= KEPT_PER_SESSION).order(:position, Sequel[:stored_ms].desc).limit(KEPT_PER_ACCOUNT).filter_map do |answer|
        next if answer[:bytes] > free

        free -= answer[:bytes]
        answer[:digest]
      end
    end
  end
end
