/** Returns the entries of a list that is separated by whitespace. */
export function splitCodeList(codeList) {
    return codeList.trim().split(/\s+/);
}
