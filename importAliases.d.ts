declare const importAliases: Record<string, string>;
export = importAliases;
