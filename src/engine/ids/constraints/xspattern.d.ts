/** The package ships types, but its `exports` map hides them from TypeScript. */
declare module 'xspattern' {
  export function compile(pattern: string): (text: string) => boolean;
}
