import app.sysdeck.shellchannel.jvm.CommandExecution
import app.sysdeck.shellchannel.jvm.CommandRequest
import app.sysdeck.shellchannel.jvm.CommandResult
import app.sysdeck.shellchannel.jvm.OutputChunk
import app.sysdeck.shellchannel.jvm.ShellLauncher
import java.io.File
import java.io.InputStream
import java.util.concurrent.CompletableFuture

fun launchLocalShell(script: String): Process = ProcessBuilder("sh", "-c", script).start()

internal fun createExecution(
  command: String,
  timeoutMs: Long? = 20_000,
  maxCapturedBytes: Int = 1024 * 1024,
  input: InputStream? = null,
  onOutput: ((List<OutputChunk>) -> Unit)? = null,
  onProgress: ((Long) -> Unit)? = null,
  launchShell: ShellLauncher = ::launchLocalShell,
): CommandExecution {
  val openInput = input?.let { stream -> { stream } }
  return CommandExecution(
    CommandRequest(command, timeoutMs, maxCapturedBytes, openInput, onOutput, onProgress),
    launchShell,
  )
}

internal fun CommandExecution.runInBackground(): CompletableFuture<CommandResult> =
  CompletableFuture.supplyAsync { runCommand() }

/** A zombie counts as ended, because a container may have no init process that reaps it. */
fun isProcessRunning(processId: String): Boolean {
  val state = runCatching { File("/proc/$processId/stat").readText().substringAfterLast(") ").first() }.getOrNull()
  return state != null && state != 'Z'
}
