# frozen_string_literal: true

require_relative "../config/boot"
require "puma/cli"

Puma::CLI.new(["--config", File.expand_path("../config/puma.rb", __dir__)], Updraft::PumaLog.new($stdout, $stderr)).run
