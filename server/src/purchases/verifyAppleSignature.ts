import 'reflect-metadata';
import {X509Certificate} from 'node:crypto';
import {X509Certificate as ParsedCertificate} from '@peculiar/x509';
import {isWithinInterval} from 'date-fns/isWithinInterval';
import {decodeProtectedHeader, jwtVerify} from 'jose';
import {z} from 'zod';

/** Apple issues many kinds of certificate under one root. These extensions mark the App Store's. */
export const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .base64()
  .transform(der => new X509Certificate(Buffer.from(der, 'base64')));
const chainSchema = z.tuple([
  certificateSchema,
  certificateSchema,
  certificateSchema,
]);
const payloadSchema = z.looseObject({signedDate: z.number()});

function isIssuedBy(
  certificate: X509Certificate,
  issuer: X509Certificate,
  extensionOid: string,
): boolean {
  return (
    issuer.ca &&
    certificate.checkIssued(issuer) &&
    certificate.verify(issuer.publicKey) &&
    // node:crypto does not expose custom extensions.
    new ParsedCertificate(certificate.toString()).getExtension(extensionOid) !==
      null
  );
}

/** Returns the payload of an App Store JWS. Rejects unless its chain led to the pinned root when it was signed. */
export async function verifyAppleSignature(
  jws: string,
  rootFingerprint: string,
): Promise<z.infer<typeof payloadSchema>> {
  const chain = chainSchema.parse(decodeProtectedHeader(jws).x5c);
  const [leaf, intermediate, root] = chain;
  if (
    root.fingerprint256 !== rootFingerprint ||
    !isIssuedBy(intermediate, root, INTERMEDIATE_EXTENSION_OID) ||
    !isIssuedBy(leaf, intermediate, LEAF_EXTENSION_OID)
  ) {
    throw new Error('x5c is not a chain of App Store certificates');
  }
  const result = await jwtVerify(jws, leaf.publicKey, {algorithms: ['ES256']});
  const payload = payloadSchema.parse(result.payload);
  if (
    !chain.every(({validFrom: start, validTo: end}) =>
      isWithinInterval(payload.signedDate, {start, end}),
    )
  ) {
    throw new Error('a certificate of x5c is not valid at signedDate');
  }
  return payload;
}
