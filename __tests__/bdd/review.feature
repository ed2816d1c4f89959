Feature: Review of progress updates

  Background:
    Given a project that has not started

  Scenario: 6. Approval moves status
    Given its officer has submitted an update of 40%
    When the reviewer opens the update
    And the reviewer approves it
    Then the project is "In progress" with physical progress 40%

  Scenario: 8. Returned update
    Given its officer has submitted an update of 40%
    When the reviewer opens the update
    And the reviewer returns it without a reason
    Then the return is refused
    When the reviewer enters the reason "The culvert is not visible." and returns it
    Then the update is returned with the reason "The culvert is not visible."

  Scenario: 9. Off-site flag
    Given its officer has submitted an update 2 km north and 0 km east of the site pin
    When the reviewer opens the update
    Then it is flagged "Off-site" with "Saved 2.0 km from the site; the limit is 300 m."

  Scenario: An update 4 km along a drawn road is on site
    Given its road is drawn from the site pin to 6 km north
    And its officer has submitted an update 4 km north and 0 km east of the site pin
    When the reviewer opens the update
    Then it is "0 m from site" and not flagged "Off-site"

  Scenario: An update 2 km beside a drawn road is off-site
    Given its road is drawn from the site pin to 6 km north
    And its officer has submitted an update 4 km north and 2 km east of the site pin
    When the reviewer opens the update
    Then it is flagged "Off-site" with "Saved 2.0 km from the alignment; the limit is 300 m."

  Scenario: A photo reused from another project is flagged
    Given its officer has submitted a photo that was approved for project "BR/2025/003"
    When the reviewer opens the update
    Then it is flagged "Photo used before" with "Photo 1 was already sent for BR/2025/003 on"
