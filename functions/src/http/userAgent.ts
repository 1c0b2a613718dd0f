/** The product token that a site's robots.txt can name. */
export const USER_AGENT_TOKEN = 'SahaBulteniBot';

/** ASCII only, because web application firewalls reject other bytes in a header. */
export const USER_AGENT = `${USER_AGENT_TOKEN}/1.0 (Saha Bulteni; sports federation announcement reader)`;
