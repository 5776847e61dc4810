import java.io.File
import java.nio.file.Files

/** Runs the test method `arguments[1]` of the class `arguments[0]`. A failure exits 1 with a stack trace. */
fun main(arguments: Array<String>) {
  val testClass = Class.forName(arguments[0])
  testClass.getMethod(arguments[1]).invoke(testClass.getConstructor().newInstance())
}

fun <T> assertEquals(expected: T, actual: T) {
  check(actual == expected) { "Expected <$expected>, got <$actual>" }
}

inline fun <reified T : Throwable> assertThrows(messagePart: String, body: () -> Unit) {
  val error = runCatching(body).exceptionOrNull()
  check(error is T && error.message.orEmpty().contains(messagePart)) {
    "Expected ${T::class.java.name} with \"$messagePart\", got $error"
  }
}

fun waitUntil(description: String, condition: () -> Boolean) {
  val deadline = System.currentTimeMillis() + 20_000
  while (!condition()) {
    check(System.currentTimeMillis() < deadline) { "Timeout while waiting until $description" }
    Thread.sleep(10)
  }
}

fun createTestDirectory(): File = Files.createTempDirectory("test").toFile()
