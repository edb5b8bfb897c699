# frozen_string_literal: true

Encoding.default_external = Encoding::UTF_8
Dir[File.join(__dir__, "support/*.rb")].sort.each { require _1 }

RSpec.configure do |config|
  config.disable_monkey_patching!
  config.order = :random
  config.include Helpers
  config.after(:suite) { Server.clean_up }
end
