import app.sysdeck.packagecatalog.jvm.ArchiveEntry
import app.sysdeck.packagecatalog.jvm.ArchiveListing
import app.sysdeck.packagecatalog.jvm.extractZipEntry
import app.sysdeck.packagecatalog.jvm.listZipEntries
import java.io.File
import java.io.IOException
import java.nio.ByteBuffer
import java.nio.ByteOrder
import java.util.zip.ZipEntry
import java.util.zip.ZipException
import java.util.zip.ZipOutputStream

// Field offsets in a central directory header.
private const val FLAGS_OFFSET = 8
private const val CRC_OFFSET = 16
private const val SIZE_OFFSET = 24

private const val CONTENT = "0123456789"

class ZipArchiveTest {
  private val directory = createTestDirectory()
  private val archive = File(directory, "archive.zip")
  private val outputDirectory = File(directory, "output")

  private fun writeArchive(vararg entryNames: String) {
    ZipOutputStream(archive.outputStream()).use { zip ->
      for (name in entryNames) {
        zip.putNextEntry(ZipEntry(name))
        if (!name.endsWith("/")) zip.write(CONTENT.toByteArray())
      }
    }
  }

  private fun patchCentralHeader(patch: (header: ByteBuffer) -> Unit) {
    val bytes = archive.readBytes()
    val offset = String(bytes, Charsets.ISO_8859_1).indexOf("PK\u0001\u0002")
    patch(ByteBuffer.wrap(bytes, offset, bytes.size - offset).slice().order(ByteOrder.LITTLE_ENDIAN))
    archive.writeBytes(bytes)
  }

  private fun assertExtractionFails(entry: ArchiveEntry, messagePart: String) {
    assertThrows<ZipException>(messagePart) { extractZipEntry(archive, entry, outputDirectory) }
    assertEquals(emptyList(), outputDirectory.list().orEmpty().toList())
  }

  fun `lists file entries and omits directories`() {
    writeArchive("splits/", "splits/base.apk")

    assertEquals(ArchiveListing.Entries(listOf(ArchiveEntry("splits/base.apk", 10))), listZipEntries(archive, 2))
  }

  fun `refuses more entries than the limit`() {
    writeArchive("a.apk", "b.apk", "c.apk")

    assertEquals(ArchiveListing.TooManyEntries, listZipEntries(archive, 2))
  }

  fun `recognises an encrypted entry`() {
    writeArchive("base.apk")
    patchCentralHeader { it.putShort(FLAGS_OFFSET, 1) }

    assertEquals(ArchiveListing.Encrypted, listZipEntries(archive, 10))
  }

  fun `reports a text file as not ZIP`() {
    archive.writeText(CONTENT.repeat(10))

    assertEquals(ArchiveListing.NotZip, listZipEntries(archive, 10))
  }

  fun `reports an empty file as not ZIP`() {
    archive.writeText("")

    assertEquals(ArchiveListing.NotZip, listZipEntries(archive, 10))
  }

  fun `reports a truncated archive as not ZIP`() {
    writeArchive("base.apk")
    archive.writeBytes(archive.readBytes().copyOf(60))

    assertEquals(ArchiveListing.NotZip, listZipEntries(archive, 10))
  }

  fun `throws for a missing file`() {
    assertThrows<IOException>("archive.zip") { listZipEntries(archive, 10) }
  }

  fun `extracts the content of an entry`() {
    writeArchive("base.apk")

    assertEquals(CONTENT, extractZipEntry(archive, ArchiveEntry("base.apk", 10), outputDirectory).readText())
  }

  fun `never uses an entry name as a path`() {
    val entryNames = arrayOf("../escaped.apk", "$directory/absolute.apk", "a; b.apk")
    writeArchive(*entryNames)

    val outputFiles = entryNames.map { extractZipEntry(archive, ArchiveEntry(it, 10), outputDirectory) }

    assertEquals(setOf(archive) + outputFiles, directory.walk().filter { it.isFile }.toSet())
    assertEquals(true, outputFiles.all { it.parentFile == outputDirectory && it.name.matches(Regex("entry\\d+.apk")) })
  }

  fun `rejects an entry that the archive lacks`() {
    writeArchive("base.apk")

    assertExtractionFails(ArchiveEntry("other.apk", 10), "no entry named other.apk")
  }

  fun `rejects an entry whose declared size differs from the listed size`() {
    writeArchive("base.apk")

    assertExtractionFails(ArchiveEntry("base.apk", 11), "declares 10 bytes")
  }

  fun `rejects an entry that inflates past its declared size`() {
    writeArchive("base.apk")
    patchCentralHeader { it.putInt(SIZE_OFFSET, 4) }

    assertExtractionFails(ArchiveEntry("base.apk", 4), "exceeds its declared size")
  }

  fun `rejects an entry that is shorter than its declared size`() {
    writeArchive("base.apk")
    patchCentralHeader { it.putInt(SIZE_OFFSET, 20) }

    assertExtractionFails(ArchiveEntry("base.apk", 20), "less than its declared size")
  }

  fun `rejects an entry with a wrong CRC`() {
    writeArchive("base.apk")
    patchCentralHeader { it.putInt(CRC_OFFSET, 1) }

    assertExtractionFails(ArchiveEntry("base.apk", 10), "has CRC")
  }
}
