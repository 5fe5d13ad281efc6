import java.io.BufferedInputStream;
import java.io.FileInputStream;
import java.math.BigInteger;
import java.security.MessageDigest;
import java.util.zip.ZipEntry;
import java.util.zip.ZipInputStream;

/** Prints each entry of a ZIP as sha256sum would, reading it as mail scanners do: front to back. */
public class HashEntries {
  public static void main(String[] args) throws Exception {
    byte[] buffer = new byte[1 << 20];
    try (ZipInputStream zip = new ZipInputStream(new BufferedInputStream(new FileInputStream(args[0])))) {
      for (ZipEntry entry; (entry = zip.getNextEntry()) != null; ) {
        MessageDigest digest = MessageDigest.getInstance("SHA-256");
        for (int read; (read = zip.read(buffer)) > 0; ) digest.update(buffer, 0, read);
        System.out.printf("%064x  %s\n", new BigInteger(1, digest.digest()), entry.getName());
      }
    }
  }
}
