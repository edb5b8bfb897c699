# frozen_string_literal: true

RSpec.describe "Sync" do
  it "takes the example row of the specification, and fills in defaults" do
    device.push({table: "task", id: "k3f9Qa", text: "Call plumber @home", status: "open", updatedAt: "2025-03-02T10:14:00Z", deletedAt: nil}).ok!

    expect(device.rows).to match([{
      "table" => "task", "id" => "k3f9Qa", "rev" => be_a(String), "text" => "Call plumber @home", "notes" => "", "status" => "open",
      "updatedAt" => "2025-03-02T10:14:00.000Z", "createdAt" => "2025-03-02T10:14:00.000Z", "deletedAt" => nil, "parentId" => nil,
      "dueAt" => nil, "snoozedUntil" => nil, "movedAt" => nil, "completedAt" => nil, "repeat" => nil, "manualBias" => 0, "sortKey" => 8_259_089_560_000,
      "plannedAt" => nil, "todayPlace" => nil, "dismissedAt" => nil, "remindBefore" => nil
    }])
  end

  it "returns a full row of each table as it was sent, in the order stored, in a pull and as a conflict" do
    common = {updatedAt: Helpers::NOON, deletedAt: nil, stamps: {text: Helpers::NOON}}
    created = {createdAt: "0001-01-01T00:00:00.000Z", **common}
    rows = [
      {table: "textCopy", id: "c", taskId: "t", field: "notes", value: "'); DROP TABLE tasks; -- \\u0000 $1 ?", **created},
      {table: "keyword", id: "k:घर", name: "घर_2-\u{11F04}", elevation: 4.025, tracked: false, parks: true, **created},
      {table: "task", id: "🪁" * 128, parentId: "absent", text: "🪁" * 500, notes: "é\r\n" * 1666, status: "done", dueAt: "2028-02-29",
       snoozedUntil: "9999-12-31T23:59:59.999Z", manualBias: -0.1, sortKey: 1.5, movedAt: "1582-10-10T00:00:00.000Z",
       plannedAt: Helpers::NOON, todayPlace: {position: 1, at: 2, dueAt: nil}, dismissedAt: Helpers::NOON, remindBefore: 90,
       repeat: {rule: "FREQ=DAILY", nested: [1, nil, "\\u0000"]}, completedAt: Helpers::LATER, **created},
      {table: "tag", id: "g", name: "errand", **created},
      {table: "activityEvent", id: "e", type: "elevation", taskId: nil, at: Helpers::NOON, localHour: 23, weekday: 0, detail: {from: 5}, **common},
      {table: "savedView", id: "v", name: "Errands", filter: {tagIds: ["g"]}, position: 0.5, **created}
    ]
    device.push(rows).ok!

    expect(device.rows.map { _1.except("rev") }).to eq(JSON.parse(JSON.generate(rows)))
    expect(device.push(rows.map { _1.merge(baseRev: nil) })["conflicts"]).to eq(device.rows)
  end

  it "returns every double exactly" do
    random = Random.new(1)
    numbers = [Float::MAX, 5e-324, 0.1 + 0.2, 8_259_089_560_000.000977] + Array.new(1900) { random.bytes(8).unpack1("D") }.select(&:finite?)
    device.push(numbers.each_with_index.map { |number, index| task("t#{index}", sortKey: number) }).ok!

    expect(device.rows.map { _1["sortKey"] }).to eq(numbers)
  end

  it "gives times back in UTC with milliseconds" do
    device.push(task(dueAt: "2027-03-15T00:30:00.123456+02:00")).ok!

    expect(device.rows.first["dueAt"]).to eq("2027-03-14T22:30:00.123Z")
  end

  it "keeps fields that it does not know, through an edit that leaves them out" do
    rev = device.push(task(baseRev: nil, colour: "red", userId: "x"))["accepted"].first["rev"]
    device.push(task(baseRev: rev, size: {big: true})).ok!

    expect(device.rows.first).to include("colour" => "red", "userId" => "x", "size" => {"big" => true})
  end

  it "reads a gzipped request" do
    device.post("/sync", Zlib.gzip(JSON.generate(changes: [task])), "Content-Encoding" => "gzip").ok!

    expect(device.rows.size).to eq(1)
  end

  describe "a change with baseRev" do
    let!(:rev) { device.push(task(baseRev: nil, notes: "Kept?"))["accepted"].first["rev"] }

    it "replaces the whole row while the rev holds, whatever its clock says" do
      answer = device.push(task(baseRev: rev, text: "New", updatedAt: "2001-01-01T00:00:00Z"))

      expect(answer["accepted"].first["rev"]).to be > rev
      expect(device.rows).to match([include("text" => "New", "notes" => "")])
    end

    it "gets the stored row back when the rev is stale or null, and the rest of the batch is stored" do
      device.push(task(baseRev: rev, text: "First")).ok!

      [rev, nil].each do |stale|
        answer = device.push(task(baseRev: stale, text: "Second", updatedAt: Helpers::LATER), task("other #{stale}"))
        expect(answer.json).to include("conflicts" => [include("id" => "t1", "text" => "First")], "accepted" => [include("id" => "other #{stale}")])
      end
    end

    it "is named as missing when the server has no such row" do
      expect(device.push(task("gone", baseRev: rev)).json).to include("accepted" => [], "conflicts" => [], "missing" => [{"table" => "task", "id" => "gone"}])
    end

    it "conflicts with an earlier change to the same row in its batch" do
      answer = device.push(task(baseRev: rev, text: "First"), task(baseRev: rev, text: "Second"))

      expect(answer.json).to include("accepted" => [anything], "conflicts" => [include("text" => "First")])
    end
  end

  describe "a change without baseRev" do
    before { device.push(task(notes: "Kept")).ok! }

    it "wins if it is later, and keeps the fields that it leaves out" do
      device.push({table: "task", id: "t1", status: "done", updatedAt: Helpers::LATER}).ok!

      expect(device.rows).to match([include("status" => "done", "notes" => "Kept", "text" => "Call plumber @home", "createdAt" => Helpers::NOON)])
    end

    it "loses if it is earlier or ties" do
      ["2027-01-01T11:59:59.999Z", "2027-01-01T12:00:00Z"].each do |time|
        expect(device.push(task(text: "Lost", updatedAt: time))["conflicts"]).to match([include("text" => "Call plumber @home")])
      end
    end

    it "wins a tie if it is a delete, which an edit of the same time cannot undo" do
      expect(device.push(task(deletedAt: Helpers::NOON))["accepted"].size).to eq(1)
      expect(device.push(task(deletedAt: nil))["conflicts"]).to match([include("deletedAt" => Helpers::NOON)])
    end
  end

  describe "batches" do
    it "answers a repeat from its record, even after later commits" do
      device.push(task("clash")).ok!
      batch = [task(baseRev: nil), task("clash", baseRev: nil)]
      first = device.push(batch, batchId: "b")
      device.push(task(updatedAt: Helpers::LATER, text: "Later"), task("clash", updatedAt: Helpers::LATER)).ok!

      expect { expect(device.push(batch, batchId: "b").json).to eq(first.json) }.not_to change { device.pull.json }
    end

    it "keeps one device's record while another pushes many batches" do
      first = device.push(task(baseRev: nil), batchId: "b")
      other = server.log_in(device.email)
      25.times { other.push(task("o#{_1}"), batchId: "o#{_1}").ok! }

      expect(device.push(task(baseRev: nil), batchId: "b").json).to eq(first.json)
    end

    it "stores new changes that come under a used batchId" do
      %w[a b].each { device.push(task(_1), batchId: "same").ok! }

      expect(device.rows.size).to eq(2)
    end

    it "tells a device where its cursor may move" do
      before = device.pull["cursor"]

      expect(device.push(task).json).to include("cursorBefore" => before, "cursorAfter" => device.pull["cursor"])
    end
  end

  describe "heads" do
    it "takes every head that it has issued" do
      heads = [device.pull["head"], device.push(task("a"))["head"], device.push(task("b"))["head"]]

      expect(heads.uniq.size).to eq(3)
      expect(heads.map { device.pull(head: _1).status }).to all(eq(200))
    end

    it "answers 409 to another account's head, and writes nothing" do
      head = server.sign_up.push(task)["head"]

      expect([device.pull(head:), device.push(task, head:)]).to all(be_refused(409, "unknown_head"))
      expect(device.rows).to be_empty
    end
  end

  describe "pulling" do
    it "pages through all tables in strictly rising revs" do
      rows = Array.new(25) { |n| n.even? ? task("r#{n}") : {table: "tag", id: "r#{n}", name: "x", updatedAt: Helpers::NOON} }
      device.push(rows).ok!
      pulled = device.rows(limit: 4)

      expect(device.pull(limit: 4).json).to include("more" => true, "cursor" => pulled[3]["rev"], "changes" => pulled.first(4))
      expect(pulled.map { _1["id"] }).to eq(rows.map { _1[:id] })
      expect(pulled.map { _1["rev"] }.each_cons(2)).to all(satisfy { |earlier, later| earlier < later })
    end

    it "gives only what was stored after the cursor, however old its updatedAt" do
      cursor = device.push(task("a"))["cursorAfter"]
      expect(device.pull(since: cursor).json).to include("changes" => [], "cursor" => cursor, "more" => false)

      device.push(task("b", updatedAt: "1999-01-01T00:00:00Z")).ok!
      expect(device.rows(since: cursor)).to match([include("id" => "b")])
    end

    it "ends a page of long rows early" do
      device.push(Array.new(400) { task("t#{_1}", notes: "🪁" * 5000) }).ok!

      expect(device.pull.text.bytesize).to be < 4.5 * 1024 * 1024
      expect(device.rows.size).to eq(400)
    end

    it "costs under 120 bytes a task" do
      device.push(SampleTasks.new(1).take(2000)).ok!

      expect(device.pull.raw.bytesize / 2000).to be < 120
    end
  end

  describe "accounts" do
    it "never reads or writes another's rows, even with the same ids, revs and batchId" do
      stranger = server.sign_up
      rev = device.push(task(text: "Mine", baseRev: nil), batchId: "b")["accepted"].first["rev"]
      mine = device.pull.json

      expect(stranger.rows).to be_empty
      expect(stranger.push(task(baseRev: rev)).json).to include("accepted" => [], "conflicts" => [])
      stranger.push(task(text: "Mine", baseRev: nil), batchId: "b").ok!
      stranger.push(task(updatedAt: Helpers::LATER, deletedAt: Helpers::LATER, userId: device.get("/account")["userId"])).ok!
      expect(stranger.rows).to match([include("deletedAt" => Helpers::LATER)])
      stranger.post("/auth/close-account").ok!
      expect(device.pull.json).to eq(mine)
    end

    it "counts its own live tasks and all its rows, with or without the entitlement" do
      server.sign_up.push(task).ok!
      device.push(task("a"), task("b", deletedAt: Helpers::NOON), task("c", status: "done"), {table: "tag", id: "g", name: "g", updatedAt: Helpers::NOON}).ok!
      device.put("/account/entitlement", {proSync: false}).ok!

      expect(device.get("/account/usage").json).to eq("tasks" => 2, "openTasks" => 1, "rows" => 4)
    end

    it "answers 402 without the entitlement, and keeps the rows for its return" do
      device.push(task).ok!
      device.put("/account/entitlement", {proSync: false}).ok!
      expect([device.pull, device.push(task("b"))]).to all(be_refused(402, "sync_not_included"))

      device.put("/account/entitlement", {proSync: true}).ok!
      expect(device.rows.size).to eq(1)
    end
  end
end
