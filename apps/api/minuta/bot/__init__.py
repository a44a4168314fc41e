"""The meeting bot. Only the bot worker may import browser.py, which loads Playwright."""
