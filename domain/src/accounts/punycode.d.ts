// The package ships no types.
declare module 'punycode.js' {
  const punycode: {
    toASCII(domainOrEmail: string): string;
    toUnicode(domainOrEmail: string): string;
  };
  export default punycode;
}
