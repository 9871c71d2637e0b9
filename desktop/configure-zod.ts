import { config } from "zod";

// The content security policy forbids the `Function` constructor. Import this before any schema is defined.
config({ jitless: true });
