# frozen_string_literal: true

module Updraft
  module Actions
    module Auth
      class ShowLink < Action
        include Deps["settings"]

        def handle(request, response)
          action, key = query(request).values_at("action", "key")
          link = Link.new(action, key) if Link::LIFETIMES.key?(action) && Link.key?(key)

          response.status = link ? 200 : 400
          response.headers["Content-Type"] = "text/html; charset=utf-8"
          response.headers["Content-Security-Policy"] = LinkPage::POLICY
          response.body = LinkPage.render(link, app_address: settings.app_address)
        end
      end
    end
  end
end
