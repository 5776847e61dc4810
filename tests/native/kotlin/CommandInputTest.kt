import app.sysdeck.shellchannel.jvm.Termination
import java.io.File
import java.io.IOException
import java.io.InputStream
import kotlin.random.Random

class CommandInputTest {
  private val data = Random(1).nextBytes(3_000_000)

  fun `streams the input to stdin byte for byte`() {
    val destination = File(createTestDirectory(), "upload")

    val result = createExecution("cat > $destination", input = data.inputStream()).runCommand()

    assertEquals(0, result.exitCode)
    assertEquals(true, destination.readBytes().contentEquals(data))
  }

  fun `reports the whole size as the last progress`() {
    val progress = mutableListOf<Long>()

    createExecution("wc -c", input = data.inputStream(), onProgress = { progress += it }).runCommand()

    assertEquals(data.size.toLong(), progress.last())
  }

  fun `ends as timeout when the command stops reading`() {
    val result = createExecution("sleep 30", timeoutMs = 1_000, input = data.inputStream()).runCommand()

    assertEquals(Termination.TIMEOUT, result.termination)
  }

  fun `outlasts the timeout while the upload makes progress`() {
    val slowInput = BlockInputStream { blockIndex ->
      Thread.sleep(200)
      if (blockIndex < 15) 1 else -1
    }

    val result = createExecution("wc -c", timeoutMs = 2_000, input = slowInput).runCommand()

    assertEquals("15", result.stdout.trim())
  }

  fun `returns the exit code of a command that exits before the input ends`() {
    assertEquals(5, createExecution("exit 5", input = data.inputStream()).runCommand().exitCode)
  }

  fun `throws when the input fails in the middle`() {
    val failingInput = BlockInputStream { blockIndex -> if (blockIndex < 2) 1 else throw IOException("Read failed") }

    assertThrows<IOException>("Read failed") { createExecution("wc -c", input = failingInput).runCommand() }
  }
}

/** Answers each block read with the byte count that [readBlock] returns. */
private class BlockInputStream(private val readBlock: (blockIndex: Int) -> Int) : InputStream() {
  private var blockIndex = 0

  override fun read(): Int = throw UnsupportedOperationException("Only block reads are expected")

  override fun read(buffer: ByteArray, offset: Int, length: Int): Int = readBlock(blockIndex++)
}
