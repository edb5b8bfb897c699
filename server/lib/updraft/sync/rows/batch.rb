# frozen_string_literal: true

module Updraft
  module Rows
    # The validated body of a push.
    class Batch
      MAX_CHANGES = 2_000
      MAX_BYTES = 16 * 1024 * 1024

      # `digest` is the same for a repeat. It covers the changes, so a reused batchId cannot hide new ones.
      attr_reader :changes, :head, :digest

      def initialize(body)
        rows = body["changes"]
        raise Refusal.new(:bad_request, "The field \"changes\" must be an array.", field: "changes") unless rows.is_a?(Array)
        raise Refusal.new(:too_large, "A request takes at most #{MAX_CHANGES} changes.", maxChanges: MAX_CHANGES) if rows.size > MAX_CHANGES

        @head = Parameters.id(body, "head")
        batch_id = Parameters.id(body, "batchId")
        # An upload's `rev` is the one value that nothing validates.
        @changes = rows.each_with_index.map { |row, index| Change.new(row, index).tap { row.delete("rev") } }
        @digest = batch_id && digest_of(batch_id, rows)
      end

      private

      def digest_of(batch_id, rows)
        digest = OpenSSL::Digest.new("SHA256", batch_id)
        rows.each_slice(50) { |slice| JSON.generate(slice).tap { |json| digest.update(json) }.clear }
        digest.hexdigest
      end
    end
  end
end
