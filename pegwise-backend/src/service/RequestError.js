/** A refusal that the client receives as `statusCode` with the body `{ error: message, parameter }`. */
export class RequestError extends Error {
    constructor(statusCode, parameter, message) {
        super(message);
        this.name = 'RequestError';
        this.statusCode = statusCode;
        this.parameter = parameter;
    }
}
