// React captures a stack for each element and Firestore for each request, which is slow with Jest's
// limit of 100 frames.
Error.stackTraceLimit = 10;
