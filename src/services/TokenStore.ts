export interface TokenStore {}
