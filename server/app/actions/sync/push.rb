# frozen_string_literal: true

module Updraft
  module Actions
    module Sync
      class Push < SignedInAction
        include Deps["operations.sync.push"]

        SMALL_BYTES = 8 * 1024
        LARGE_PUSH = Mutex.new

        private

        def answer(request)
          session = syncing_session_of(request)
          one_at_a_time_if_large(request.env) { push.call(session, Rows::Batch.new(json(request, limit: Rows::Batch::MAX_BYTES))) }
        end

        # In parallel, large pushes would be little faster under Ruby's global lock, and their memory would add up.
        def one_at_a_time_if_large(env, &work)
          small = env["CONTENT_LENGTH"].to_i <= SMALL_BYTES && !env.key?("HTTP_CONTENT_ENCODING")
          small ? yield : LARGE_PUSH.synchronize(&work)
        end
      end
    end
  end
end
