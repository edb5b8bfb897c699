# frozen_string_literal: true

# What the first released server wrote: its database, a backup of it, and what its client sent, received and was mailed.
module FirstRelease
  FOLDER = File.expand_path("../fixtures/first-release", __dir__)
  CLIENT = JSON.parse(File.read(File.join(FOLDER, "client.json"))).freeze

  # Opening a file may change it, so each use gets a copy.
  def self.copy(name, folder = Server.scratch_folder) = File.join(folder, name).tap { FileUtils.cp(File.join(FOLDER, name), _1) }
end
