# pty-run.py COLUMNS KEYS COMMAND…: runs a command on a pseudo-terminal, which Node cannot make.
import fcntl, json, os, pty, struct, sys, termios

columns, keys, command = int(sys.argv[1]), json.loads(sys.argv[2]), sys.argv[3:]
# Node's readline clears the line before each prompt.
PROMPT = b"\x1b[0J"

pid, screen = pty.fork()
if pid == 0:
    fcntl.ioctl(0, termios.TIOCSWINSZ, struct.pack("HHHH", 24, columns, 0, 0))
    os.execv(command[0], command)

sent, answered = b"", 0
try:
    while part := os.read(screen, 4096):
        sent += part
        if answered < min(sent.count(PROMPT), len(keys)):
            os.write(screen, keys[answered].encode())
            answered += 1
except OSError:
    pass  # Linux reports the command's end as an error.
sys.stdout.buffer.write(sent)
sys.exit(os.waitstatus_to_exitcode(os.waitpid(pid, 0)[1]))
