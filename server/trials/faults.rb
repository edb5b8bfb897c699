# frozen_string_literal: true

# Under load: kills the server NUMBER times (50), takes the database away, and fills its disk.
# Fails if an acknowledged change is lost or doubled, a reader skips a row, or any answer is neither 200 nor 503.
# The disk is a small tmpfs of the trial's own, so it needs root.
require_relative "support/trial"
require_relative "support/traffic"

def under_load(name, servers)
  traffic = Traffic.new(servers)
  traffic.await(:acknowledged, 500)
  yield traffic
  traffic.await(:acknowledged, 500)
  verdict = traffic.verdict
  Trial.report(name, **verdict)
  abort "Failed." unless verdict.values_at(:lost, :skipped).all?(&:zero?)
ensure
  servers.each { _1.stop("KILL") }
end

def with_small_disk
  folder = Server.scratch_folder
  system("mount", "-t", "tmpfs", "-o", "size=160m,mode=755", "updraft-trial", folder, exception: true)
  begin
    yield folder
  ensure
    system("umount", "--lazy", folder)
  end
end

def fill_disk(folder, traffic)
  ballast = File.join(folder, "ballast")
  begin
    File.open(ballast, "w") { |file| loop { file.syswrite("\0" * 65_536) } }
  rescue Errno::ENOSPC
    traffic.await(:answered_503, 50)
  end
  File.delete(ballast)
end

settings = {ACCESS_TOKEN_SECONDS: "7200"}

Trial.run do |cluster|
  servers = Trial.servers(cluster, **settings)
  under_load("#{Trial.number(50)} kills", servers) do |traffic|
    Trial.number(50).times do
      traffic.await(:acknowledged, 100)
      sleep rand * 0.2
      servers.sample.tap { _1.stop("KILL") }.start
    end
  end

  servers = Trial.servers(cluster, **settings)
  under_load(cluster ? "3 restarts and 3 crashes of the database" : "database locked by another program", servers) do |traffic|
    # SQLite has no process to restart; being shut out of the file is its outage.
    next servers.first.db { |db| db.transaction(mode: :exclusive) { traffic.await(:answered_503, 4) } } unless cluster

    (%w[fast immediate] * 3).each do |mode|
      cluster.stop(mode)
      traffic.await(:answered_503, 10)
      cluster.start
      traffic.await(:acknowledged, 500)
    end
  end

  with_small_disk do |folder|
    if cluster
      PostgresCluster.open(folder) do |small|
        under_load("disk full 3 times", Trial.servers(small, **settings)) do |traffic|
          3.times do
            fill_disk(folder, traffic)
            # PostgreSQL stops itself when its log cannot grow; its service manager would start it again.
            small.start unless small.running?
            traffic.await(:acknowledged, 2000)
          end
        end
      end
    else
      under_load("disk full 3 times", Trial.servers(nil, DATA_DIR: folder, **settings)) do |traffic|
        3.times do
          fill_disk(folder, traffic)
          traffic.await(:acknowledged, 2000)
        end
      end
    end
  end
end
