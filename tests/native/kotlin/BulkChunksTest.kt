import app.sysdeck.usbhost.jvm.BulkReader
import app.sysdeck.usbhost.jvm.writeTransfer
import java.io.IOException

class BulkChunksTest {
  private fun listWrittenChunks(byteCount: Int): List<Pair<Int, Int>> {
    val chunks = mutableListOf<Pair<Int, Int>>()
    writeTransfer(byteCount) { offset, length ->
      chunks += offset to length
      length
    }
    return chunks
  }

  private fun createReader(chunkSizes: List<Int>): BulkReader {
    val sizes = chunkSizes.iterator()
    return BulkReader { ByteArray(sizes.next()) }
  }

  fun `splits a write into chunks of 16384 bytes`() {
    assertEquals(listOf(0 to 16_384, 16_384 to 16_384, 32_768 to 232), listWrittenChunks(33_000))
  }

  fun `appends no zero-length packet to a write`() {
    assertEquals(listOf(0 to 16_384), listWrittenChunks(16_384))
  }

  fun `sends an empty write as one zero-length packet`() {
    assertEquals(listOf(0 to 0), listWrittenChunks(0))
  }

  fun `fails a write whose chunk is not sent`() {
    assertThrows<IOException>("returned -1") { writeTransfer(24) { _, _ -> -1 } }
  }

  fun `never requests more than the remaining length of a read`() {
    val requestedByteCounts = mutableListOf<Int>()
    val reader = BulkReader { byteCount ->
      requestedByteCounts += byteCount
      ByteArray(byteCount)
    }

    reader.readTransfer(20_000)

    assertEquals(listOf(16_384, 3_616), requestedByteCounts)
  }

  fun `ends a read at a short packet`() {
    assertEquals(16_484, createReader(listOf(16_384, 100)).readTransfer(65_536).size)
  }

  fun `tolerates zero-length packets between transfers`() {
    val chunkSizes = List(100) { index -> index % 2 * 24 }
    val reader = createReader(chunkSizes)

    assertEquals(chunkSizes, List(100) { reader.readTransfer(512).size })
  }

  fun `fails after a long run of empty reads`() {
    val reader = createReader(List(100) { 0 })

    assertThrows<IOException>("consecutive reads were empty") { repeat(100) { reader.readTransfer(512) } }
  }
}
