import { sha256 } from '@noble/hashes/sha2.js';
import { keccak_256 } from '@noble/hashes/sha3.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { bech32, bech32m, createBase58check } from '@scure/base';

import { removeWhitespace } from './pastedText';
import { CRYPTO_NETWORKS, type CryptoNetwork } from './payout';

/** One version byte and a 20-byte hash. */
const BASE58_PAYLOAD_LENGTH = 21;
const TRON_VERSIONS = [0x41];
/** Mainnet P2PKH and P2SH. */
const BITCOIN_VERSIONS = [0x00, 0x05];

/** Anyone can spend an output of another version or program length, so those are refused. */
const SEGWIT_FORMATS = [
  { version: 0, encoding: bech32, programLengths: [20, 32] },
  { version: 1, encoding: bech32m, programLengths: [32] },
];

/** Wallets show the token's contract beside the user's address. USDT sent to it is lost. */
const USDT_CONTRACT_ADDRESSES = [
  'TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t',
  '0xdAC17F958D2ee523a2206206994597C13D831ec7',
];

/** BIP 21, as a wallet's Share button produces it: `bitcoin:<address>?label=...` */
const BITCOIN_URI_PATTERN = /^bitcoin:([^?]+)/i;

const base58check = createBase58check(sha256);

function isBase58Address(address: string, versions: number[]): boolean {
  try {
    const payload = base58check.decode(address);
    return (
      payload.length === BASE58_PAYLOAD_LENGTH && versions.some((version) => version === payload[0])
    );
  } catch {
    return false;
  }
}

function isSegwitAddress(address: string): boolean {
  return SEGWIT_FORMATS.some(({ version, encoding, programLengths }) => {
    const decoded = encoding.decodeUnsafe(address);
    if (!decoded || decoded.prefix !== 'bc' || decoded.words[0] !== version) return false;
    const program = encoding.fromWordsUnsafe(decoded.words.slice(1));
    return program ? programLengths.includes(program.length) : false;
  });
}

/** EIP-55 encodes the checksum in the letter case, so an address in a single case has none. */
function isEthereumAddress(address: string): boolean {
  if (!/^0x[0-9a-fA-F]{40}$/.test(address)) return false;
  const digits = address.slice(2);
  if (digits === digits.toLowerCase() || digits === digits.toUpperCase()) return true;

  const hash = bytesToHex(keccak_256(utf8ToBytes(digits.toLowerCase())));
  return [...digits].every((digit, index) => {
    const isUppercase = parseInt(hash.charAt(index), 16) >= 8;
    return digit === (isUppercase ? digit.toUpperCase() : digit.toLowerCase());
  });
}

const ADDRESS_VALIDATORS: Record<CryptoNetwork, (address: string) => boolean> = {
  'USDT-TRC20': (address) => isBase58Address(address, TRON_VERSIONS),
  'USDT-ERC20': isEthereumAddress,
  BTC: (address) => isSegwitAddress(address) || isBase58Address(address, BITCOIN_VERSIONS),
};

/** Returns the stored form. QR codes carry bech32 in uppercase; other formats are case-sensitive. */
export function normalizeWalletAddress(text: string): string {
  const compactText = removeWhitespace(text);
  const address = BITCOIN_URI_PATTERN.exec(compactText)?.[1] ?? compactText;
  return /^BC1[A-Z0-9]+$/.test(address) ? address.toLowerCase() : address;
}

/** Checks the format and the checksum of a mainnet address. */
export function isValidWalletAddress(network: CryptoNetwork, address: string): boolean {
  return ADDRESS_VALIDATORS[network](normalizeWalletAddress(address));
}

export function isUsdtContractAddress(address: string): boolean {
  return USDT_CONTRACT_ADDRESSES.some(
    (contractAddress) => contractAddress.toLowerCase() === address.toLowerCase(),
  );
}

export function findWalletNetwork(address: string): CryptoNetwork | null {
  return CRYPTO_NETWORKS.find((network) => isValidWalletAddress(network, address)) ?? null;
}
