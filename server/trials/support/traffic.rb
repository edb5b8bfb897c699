# frozen_string_literal: true

# Devices that write and read without pause, as the protocol asks, and remember what the server acknowledged.
class Traffic
  ACCOUNTS = 2
  WRITERS_AN_ACCOUNT = 2

  Ledger = Struct.new(:token, :acknowledged, :seen)

  attr_reader :counts

  def initialize(servers)
    @servers = servers
    @counts = Hash.new(0)
    @ledgers = Array.new(ACCOUNTS) { Ledger.new(servers.first.sign_up.access_token, {}, {}) }
    @writers = @ledgers.flat_map { |ledger| Array.new(WRITERS_AN_ACCOUNT) { Thread.new { write(ledger) } } }
    @readers = @ledgers.map { |ledger| Thread.new { read(ledger) } }
    (@writers + @readers).each { _1.abort_on_exception = true }
  end

  def await(count, more = 1)
    target = counts[count] + more
    deadline = Trial.clock + 90
    (Trial.clock < deadline) ? sleep(0.02) : raise("No progress in #{count}: #{counts}") while counts[count] < target
  end

  # Stops the devices, and compares what they were told with what the readers saw and what the server holds.
  def verdict
    @writing_over = true
    @writers.each(&:join)
    @reading_over = true
    @readers.each(&:join)

    lost = skipped = 0
    @ledgers.each do |ledger|
      stored = @servers.first.client.tap { _1.access_token = ledger.token }.rows.to_h { [_1["id"], _1.values_at("rev", "text")] }
      lost += differences(ledger.acknowledged, stored)
      skipped += differences(ledger.seen, stored)
    end
    {**counts, lost:, skipped:}
  end

  private

  def differences(one, other) = (one.keys | other.keys).count { one[_1] != other[_1] }

  def write(ledger)
    connections = @servers.map(&:client)
    own_ids = []
    head = nil
    until @writing_over
      ids = Array.new(rand(1..40)) { SecureRandom.urlsafe_base64 }
      changes = (ids + own_ids.sample(10)).map { {table: "task", id: _1, baseRev: ledger.acknowledged[_1]&.first, text: SecureRandom.hex, updatedAt: Time.now.utc.iso8601(3)} }
      batch = {batchId: SecureRandom.hex, head:}
      answer = until_answered(connections, ledger) { _1.push(changes, **batch) }
      # Nobody else writes these rows, so a conflict means that a batch was stored twice or a row was lost.
      raise "Not all accepted: #{answer.text}" unless answer["accepted"].size == changes.size

      changes.zip(answer["accepted"]) { |change, accepted| ledger.acknowledged[change[:id]] = [accepted["rev"], change[:text]] }
      own_ids.concat(ids)
      head = answer["head"]
      counts[:acknowledged] += changes.size
      sleep 0.02
    end
  end

  def read(ledger)
    connections = @servers.map(&:client)
    position = {}
    loop do
      last_round = @reading_over
      page = until_answered(connections, ledger) { _1.pull(**position, limit: 200) }
      page["changes"].each { ledger.seen[_1["id"]] = _1.values_at("rev", "text") }
      position = {since: page["cursor"], head: page["head"]}
      next if page["more"]
      break if last_round

      sleep 0.02
    end
  end

  def until_answered(connections, ledger)
    loop do
      connection = connections.sample.tap { _1.access_token = ledger.token }
      begin
        response = yield connection
        return response.ok! unless response.status == 503

        counts[:answered_503] += 1
      rescue *Client::NETWORK_ERRORS => error
        counts[:cut_off] += 1 unless error.is_a?(Errno::ECONNREFUSED)
        connection.close
      end
      sleep 0.05
    end
  end
end
