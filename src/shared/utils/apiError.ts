interface ParsedApiError {
  code: string;
  fields: Record<string, string>;
  details: Record<string, string>;
}

const TRANSPORT_ERROR_CODES: Record<string, string> = {
  FETCH_ERROR: 'offline',
  TIMEOUT_ERROR: 'timeout',
};

/** Reads the server's error body from a failed request, or names the transport failure. */
export function parseApiError(error: unknown): ParsedApiError {
  const { status, data } = (error ?? {}) as {
    status?: string | number;
    data?: Partial<ParsedApiError> | null;
  };
  return {
    code: data?.code ?? TRANSPORT_ERROR_CODES[String(status)] ?? 'unexpected',
    fields: data?.fields ?? {},
    details: data?.details ?? {},
  };
}
