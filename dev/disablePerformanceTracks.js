// The development build of React 19.2 serializes each changed prop for its performance tracks, including every element
// of a typed array. For an image or a pattern's cells, that blocks JavaScript for many seconds. The tracks stay off
// when `console.timeStamp` is missing as the renderer loads, so the entry imports this module first.
console.timeStamp = undefined;
