"""The meeting bot. Only browser.py, page.py and capture.py import Playwright."""
