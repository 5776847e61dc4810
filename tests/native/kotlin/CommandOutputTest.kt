import app.sysdeck.shellchannel.jvm.CommandExecution
import app.sysdeck.shellchannel.jvm.OutputChunk
import app.sysdeck.shellchannel.jvm.StreamName
import app.sysdeck.shellchannel.jvm.Termination

class CommandOutputTest {
  private fun collectStreamedChunks(command: String, maxCapturedBytes: Int = 1024): List<OutputChunk> {
    val chunks = mutableListOf<OutputChunk>()
    lateinit var execution: CommandExecution
    val collectChunks = { newChunks: List<OutputChunk> ->
      chunks += newChunks
      execution.acknowledgeOutput()
    }
    execution = createExecution(command, maxCapturedBytes = maxCapturedBytes, onOutput = collectChunks)
    val result = execution.runCommand()
    return chunks + result.remainingChunks
  }

  fun `drains both streams when each exceeds its pipe`() {
    val result = createExecution("yes | head -c 300000 >&2; yes | head -c 300000").runCommand()

    assertEquals(300_000 to 300_000, result.stdout.length to result.stderr.length)
  }

  fun `captures only the start of a long stream`() {
    val result = createExecution("echo first; yes | head -c 500000", maxCapturedBytes = 8).runCommand()

    assertEquals("first\ny\n", result.stdout)
  }

  fun `streams each chunk with the name of its stream`() {
    val chunks = collectStreamedChunks("echo out; sleep 1; echo err >&2")

    assertEquals(listOf(OutputChunk(StreamName.STDOUT, "out\n"), OutputChunk(StreamName.STDERR, "err\n")), chunks)
  }

  fun `streams all output past the capture limit`() {
    val chunks = collectStreamedChunks("head -c 500000 /dev/zero", maxCapturedBytes = 8)

    assertEquals(500_000, chunks.sumOf { it.text.length })
  }

  fun `decodes a character that spans two reads`() {
    val chunks = collectStreamedChunks("print -n '\\0360\\0237'; sleep 0.5; print -n '\\0230\\0200'")

    assertEquals(listOf(OutputChunk(StreamName.STDOUT, "\uD83D\uDE00")), chunks)
  }

  fun `holds back endless output until the last event is acknowledged`() {
    var eventCount = 0

    val result = createExecution("yes", timeoutMs = 2_000, onOutput = { eventCount++ }).runCommand()

    assertEquals(Termination.TIMEOUT, result.termination)
    assertEquals(1, eventCount)
    assertEquals(true, result.remainingChunks.sumOf { it.text.length } <= 48 * 1024)
  }

  fun `returns the unacknowledged output of a command that has exited`() {
    val chunks = mutableListOf<OutputChunk>()

    val result = createExecution("head -c 80000 /dev/zero", onOutput = { chunks += it }).runCommand()

    assertEquals(80_000, (chunks + result.remainingChunks).sumOf { it.text.length })
  }
}
