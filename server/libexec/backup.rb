# frozen_string_literal: true

# Writes a backup to the given path. On failure it prints the error's class alone, since a message can quote a row.
require_relative "../config/boot"

begin
  Hanami.app["operations.backups.create"].call(ARGV.fetch(0))
rescue => error
  print (error.cause || error).class.name
  exit 1
end
