import 'reflect-metadata';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import {
  exportJWK,
  generateKeyPair,
  type GenerateKeyPairResult,
  type JWK,
} from 'jose';
import {
  INTERMEDIATE_EXTENSION_OID,
  LEAF_EXTENSION_OID,
} from '../../server/src/purchases/verifyAppleSignature';

const ASN1_NULL = new Uint8Array([5, 0]);

export interface CertificateChain {
  /** Leaf, intermediate and root, as Base64 DER. */
  x5c: [string, string, string];
  leafPrivateKey: JWK;
}

interface Issuer {
  name: string;
  keys: GenerateKeyPairResult;
}

/** Without `issuer`, the certificate is self-signed. */
async function issueCertificate(
  name: string,
  extensions: Extension[],
  issuer?: Issuer,
) {
  const keys = await generateKeyPair('ES256', {extractable: true});
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.name ?? name,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2100-01-01'),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: {name: 'ECDSA', hash: 'SHA-256'},
    extensions,
  });
  return {name, keys, der: certificate.toString('base64')};
}

/** Creates a chain with the structure of the App Store's, under a new root. */
export async function createCertificateChain({
  leafOid = LEAF_EXTENSION_OID,
  intermediateOid = INTERMEDIATE_EXTENSION_OID,
  isIntermediateCa = true,
} = {}): Promise<CertificateChain> {
  const root = await issueCertificate('CN=Dev Store Root', [
    new BasicConstraintsExtension(true),
  ]);
  const intermediate = await issueCertificate(
    'CN=Dev Store Intermediate',
    [
      new BasicConstraintsExtension(isIntermediateCa),
      new Extension(intermediateOid, false, ASN1_NULL),
    ],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Dev Store',
    [new Extension(leafOid, false, ASN1_NULL)],
    intermediate,
  );
  return {
    x5c: [leaf.der, intermediate.der, root.der],
    leafPrivateKey: await exportJWK(leaf.keys.privateKey),
  };
}

/** Keeps the chain in `filePath`, so that the receipts in a browser stay valid when the dev server restarts. */
export async function loadCertificateChain(
  filePath: string,
): Promise<CertificateChain> {
  if (existsSync(filePath)) {
    return JSON.parse(readFileSync(filePath, 'utf8'));
  }
  const chain = await createCertificateChain();
  writeFileSync(filePath, JSON.stringify(chain));
  return chain;
}
