/** Lower case, without accents or invisible marks: "Café" gives "cafe". */
export const foldAccents = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    // Unicode does not split this Maltese letter into an h and its stroke.
    .replaceAll('ħ', 'h');

/** Equal for texts that differ only in case, accents, spacing or punctuation. */
export const lettersAndDigits = (text) => foldAccents(text).replace(/[^\p{L}\p{N}]/gu, '');
