# frozen_string_literal: true

require_relative "server"

# A throwaway PostgreSQL server on loopback, from Debian's package or from the PATH.
class PostgresCluster
  BIN = Dir["/usr/lib/postgresql/*/bin"].select { File.exist?("#{_1}/initdb") }.max_by { _1[/\d+/].to_i }

  def self.open(*arguments, **options)
    cluster = new(*arguments, **options)
    cluster.start
    yield cluster
  ensure
    cluster&.stop("immediate")
  end

  def initialize(folder = Server.scratch_folder, settings: [])
    @data = File.join(folder, "postgres")
    @port = Server.reserve_port
    @settings = ["listen_addresses=127.0.0.1", "port=#{@port}", "unix_socket_directories=''", *settings]
    FileUtils.chown("postgres", nil, folder) if Process.uid.zero?
    run("initdb", "--no-sync", "--auth=trust", "--username=postgres", "--encoding=UTF8", "--locale=C.UTF-8", @data)
  end

  def url = "postgres://postgres@127.0.0.1:#{@port}/postgres"

  def start = run("pg_ctl", "start", "--wait", "-D", @data, "-l", File.join(@data, "log"), "-o", @settings.map { "-c #{_1}" }.join(" "))

  def running? = run("pg_ctl", "status", "-D", @data, check: false)

  def stop(mode = "fast") = run("pg_ctl", "stop", "--wait", "-D", @data, "-m", mode, check: false)

  private

  def run(program, *arguments, check: true)
    # PostgreSQL refuses to run as root.
    as_user = Process.uid.zero? ? %w[runuser -u postgres --] : []
    output, status = Open3.capture2e(*as_user, BIN ? File.join(BIN, program) : program, *arguments, chdir: "/")
    status.success? || (check && raise("#{program} failed:\n#{output}"))
  end
end
