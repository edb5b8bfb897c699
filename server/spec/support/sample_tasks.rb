# frozen_string_literal: true

require "time"

# Seeded tasks shaped like real ones: nanoid ids, a few words and keywords, and notes or a due date on some.
class SampleTasks
  ID_CHARACTERS = [*"a".."z", *"A".."Z", *"0".."9", "_", "-"].freeze

  def initialize(seed)
    @random = Random.new(seed)
    @words = Array.new(3000) { Array.new(@random.rand(2..9)) { (97 + @random.rand(26)).chr }.join }
    @time = Time.utc(2026)
  end

  def take(count) = Array.new(count) { task }

  private

  def task
    created = (@time += @random.rand(600_000)/1000r).iso8601(3)
    done = @random.rand < 0.3
    {
      "table" => "task", "id" => Array.new(21) { ID_CHARACTERS[@random.rand(64)] }.join, "baseRev" => nil,
      "updatedAt" => created, "deletedAt" => nil, "parentId" => nil,
      "text" => "#{words(3..7)} @#{@words[@random.rand(30)]}", "notes" => (@random.rand < 0.1) ? words(5..30) : "",
      "status" => done ? "done" : "open", "dueAt" => ((@time + @random.rand(30) * 86_400).strftime("%F") if @random.rand < 0.3),
      "snoozedUntil" => nil, "manualBias" => 0, "sortKey" => 10**13 - (@time.to_r * 1000).to_i, "movedAt" => nil, "repeat" => nil,
      "createdAt" => created, "completedAt" => ((@time + @random.rand(86_400_000)/1000r).iso8601(3) if done)
    }
  end

  # Common words come up more often, as in any language.
  def words(counts) = Array.new(@random.rand(counts)) { @words[(@words.size**@random.rand).to_i - 1] }.join(" ")
end
