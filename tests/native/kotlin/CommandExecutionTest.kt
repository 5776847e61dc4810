import app.sysdeck.shellchannel.jvm.CommandResult
import app.sysdeck.shellchannel.jvm.Termination
import java.io.File
import java.io.IOException
import java.util.concurrent.CountDownLatch
import java.util.concurrent.TimeUnit

class CommandExecutionTest {
  fun `returns the exit code and both streams`() {
    val result = createExecution("echo out; echo err >&2; exit 3").runCommand()

    assertEquals(CommandResult(Termination.EXITED, 3, "out\n", "err\n", emptyList()), result)
  }

  fun `passes quotes and line breaks to the shell unchanged`() {
    val result = createExecution("print -r -- 'a \$1 \\' \"it's\"\necho \$#").runCommand()

    assertEquals("a \$1 \\ it's\n0\n", result.stdout)
  }

  fun `keeps the exit code when the launcher makes the shell a session leader`() {
    val execution = createExecution("exit 7", launchShell = { ProcessBuilder("setsid", "sh", "-c", it).start() })

    assertEquals(7, execution.runCommand().exitCode)
  }

  fun `keeps the exit code when setsid always forks`() {
    // The inner setsid leads a session, so it has to fork.
    val forkingSetsid = "setsid() { command setsid setsid \"\$@\"; }"
    val execution = createExecution("exit 7", launchShell = { launchLocalShell("$forkingSetsid; $it") })

    assertEquals(7, execution.runCommand().exitCode)
  }

  fun `keeps the exit code when setsid has no wait option`() {
    val legacySetsid = "setsid() { [ \"\$1\" != -w ] && command setsid \"\$@\"; }"
    val execution = createExecution("exit 7", launchShell = { launchLocalShell("$legacySetsid; $it") })

    assertEquals(7, execution.runCommand().exitCode)
  }

  fun `closes stdin of a command without input`() {
    assertEquals(CommandResult(Termination.EXITED, 0, "", "", emptyList()), createExecution("cat").runCommand())
  }

  fun `ends as timeout with the output so far`() {
    val result = createExecution("echo started; sleep 30", timeoutMs = 2_000).runCommand()

    assertEquals(CommandResult(Termination.TIMEOUT, null, "started\n", "", emptyList()), result)
  }

  fun `a timeout kills a child that ignores SIGTERM and SIGHUP`() {
    val result = createExecution("trap '' TERM HUP; sleep 50 & echo \$!; wait", timeoutMs = 2_000).runCommand()

    val childId = result.stdout.trim().toInt().toString()
    waitUntil("the child has ended") { !isProcessRunning(childId) }
  }

  fun `an abort kills the children of the command`() {
    val idFile = File(createTestDirectory(), "id")
    val execution = createExecution("sleep 50 & echo \$! > $idFile; wait", timeoutMs = null)
    val result = execution.runInBackground()
    waitUntil("the child has started") { idFile.length() > 0 }

    execution.abortCommand()

    assertEquals(Termination.ABORTED, result.get().termination)
    waitUntil("the child has ended") { !isProcessRunning(idFile.readText().trim()) }
  }

  fun `a command that is aborted under the root prompt never starts`() {
    val directory = createTestDirectory()
    // Like the su daemon, this subshell outlives its client and runs the script after the prompt.
    val launchPromptingShell = { script: String ->
      val client = "exec 3<&0; (trap '' PIPE; touch prompted; sleep 2; sh -c \"\$1\" <&3; touch finished) & wait"
      ProcessBuilder("sh", "-c", client, "sh", script).directory(directory).start()
    }
    val execution = createExecution("touch started", launchShell = launchPromptingShell)
    execution.runInBackground()
    waitUntil("the prompt is open") { File(directory, "prompted").exists() }

    execution.abortCommand()

    waitUntil("the script has finished") { File(directory, "finished").exists() }
    assertEquals(false, File(directory, "started").exists())
  }

  fun `returns before a background subshell ends and leaves it running`() {
    val marker = File(createTestDirectory(), "marker")

    val result = createExecution("( exec </dev/null >/dev/null 2>&1; sleep 2; touch $marker ) &").runCommand()

    assertEquals(0, result.exitCode)
    assertEquals(false, marker.exists())
    waitUntil("the subshell has created the marker") { marker.exists() }
  }

  fun `returns although a background process holds the pipes`() {
    val result = createExecution("sleep 10 & echo \$!").runCommand()

    assertEquals(true, isProcessRunning(result.stdout.trim()))
  }

  fun `ends as disconnected when the shell cannot be launched`() {
    val result = createExecution("true", launchShell = { throw IOException("no su") }).runCommand()

    assertEquals(CommandResult(Termination.DISCONNECTED, null, "", "no su", emptyList()), result)
  }

  fun `ends as disconnected when su denies the request`() {
    val launchDenyingSu = { _: String -> launchLocalShell("echo Permission denied >&2; exit 13") }

    val result = createExecution("id", launchShell = launchDenyingSu).runCommand()

    assertEquals(CommandResult(Termination.DISCONNECTED, null, "", "Permission denied\n", emptyList()), result)
  }

  fun `ends as disconnected when the channel is lost during the command`() {
    val channelLost = CountDownLatch(1)
    val execution = createExecution(
      "echo started; sleep 30",
      onOutput = { channelLost.countDown() },
      launchShell = { DisconnectingProcess(launchLocalShell(it), channelLost) },
    )

    assertEquals(CommandResult(Termination.DISCONNECTED, null, "started\n", "", emptyList()), execution.runCommand())
  }
}

/** Its `waitFor` throws once [channelLost] opens, as that of a Shizuku process does when the binder dies. */
private class DisconnectingProcess(private val process: Process, private val channelLost: CountDownLatch) : Process() {
  override fun getOutputStream() = process.outputStream

  override fun getInputStream() = process.inputStream

  override fun getErrorStream() = process.errorStream

  override fun exitValue() = process.exitValue()

  override fun destroy() = process.destroy()

  override fun waitFor(): Int {
    channelLost.await()
    process.waitFor(1, TimeUnit.SECONDS)
    throw IOException("Binder died")
  }
}
